/** A zone west of UTC with daylight saving time, in which date mistakes show. */
module.exports = function setTimeZone() {
  process.env.TZ = 'America/New_York';
};
