const SqliteEnvironment = require('./environment');

const originalTimeZone = process.env.TZ;

/** Node reloads its time zone when TZ is assigned on the real `process.env`. Jest's sandbox has only a copy of it. */
function setProcessTimeZone(timeZone = originalTimeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/** Lets a test file change the time zone of its process. See test/support/timeZones.ts. */
module.exports = class TimeZoneEnvironment extends SqliteEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  async teardown() {
    setProcessTimeZone();
    await super.teardown();
  }
};
