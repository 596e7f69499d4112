/** Returns TEST_DATABASE_URL with `suffix` appended to the database name. */
export function getTestDatabaseUrl(suffix: string): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/tonelark_test');
  url.pathname += `_${suffix}`;
  return url.href;
}
