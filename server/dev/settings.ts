/** A complete set of server settings for development, tests and the benchmark. */
export function buildDevSettings(
  databaseUrl: string,
  smtpUrl: string,
  port = '0',
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Sunup <no-reply@sunup.example>',
    SUPPORT_EMAIL: 'support@sunup.example',
    AUTH_SECRET: 'development-only-secret-0123456789abcdef',
    PUBLIC_URL: 'http://localhost:4000',
    PORT: port,
  };
}
