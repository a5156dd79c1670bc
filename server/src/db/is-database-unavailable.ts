import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, and operator intervention (also a timeout). */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const CONNECTION_SYSCALLS = ['getaddrinfo', 'connect'];
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
/** pg gives its own errors no code. */
const DRIVER_MESSAGE = /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

/** True if a query failed because of the state of the database server, so that repeating it later may succeed. */
export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const { code = '', syscall = '', message } = error;
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(code);
  return CONNECTION_SYSCALLS.includes(syscall) || SOCKET_ERROR_CODES.includes(code) || DRIVER_MESSAGE.test(message);
}
