// Lost connections, shutdown, lack of resources, deadlock, a primary that has
// become a standby, and their SQLite kin.
const PASSING_CODES =
  /^(08|53|57P|40P01|40001|25006|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|SQLITE_(BUSY|FULL|IOERR))/;
// The pg driver gives these no code.
const PASSING_MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/;

/** Whether trying again later may mend this error. */
export const isOutage = error =>
  PASSING_CODES.test(error.code ?? '') || PASSING_MESSAGES.test(error.message);
