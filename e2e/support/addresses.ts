const basePort = Number(process.env.E2E_BASE_PORT ?? 3100);

export const ports = {
  api: basePort,
  preview: basePort + 1,
  inboxSmtp: basePort + 2,
  inboxWeb: basePort + 3,
};

export const apiUrl = `http://127.0.0.1:${ports.api}`;
export const inboxUrl = `http://127.0.0.1:${ports.inboxWeb}`;
/** Set E2E_PREVIEW_URL to a running `expo start dev` to skip the export while iterating. */
export const previewUrl = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${ports.preview}`;
