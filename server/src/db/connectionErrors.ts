// Socket errors, SQLSTATE classes 08 (connection) and 57 (operator intervention), and 53300
// (too many connections).
const CODE_PATTERN =
  /^(E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)|08...|57...|53300)$/;
// pg and pg-pool give their own errors no code.
const MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* not queryable)/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    MESSAGE_PATTERN.test(error.message) ||
    ('code' in error && CODE_PATTERN.test(String(error.code)))
  );
}
