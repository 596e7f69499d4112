import { describe, expect, it } from 'vitest';

import { readConfig } from './config.js';

const environment = {
  DATABASE_URL: 'mysql://app@db/tonelark',
  PORT: '8080',
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'hello@example.test',
  AUTH_SECRET: 'a'.repeat(32),
  MEDIA_DIRECTORY: '/media',
};

describe('readConfig', () => {
  it('names every missing variable', () => {
    expect(() => readConfig({ ...environment, AUTH_SECRET: undefined, SMTP_URL: '' })).toThrow(
      'SMTP_URL is not set; AUTH_SECRET is not set',
    );
  });

  it('names an invalid secret without printing it', () => {
    expect(() => readConfig({ ...environment, AUTH_SECRET: 'hunter2' })).toThrow(
      /^(?!.*hunter2).*AUTH_SECRET is invalid/,
    );
  });

  it('requires a model with an AI address', () => {
    expect(() => readConfig({ ...environment, AI_BASE_URL: 'http://127.0.0.1:9/v1' })).toThrow(
      'AI_MODEL is not set',
    );
  });

  it('trusts no proxy by default', () => {
    expect(readConfig(environment).TRUST_PROXY).toBe(0);
  });
});
