const PhoneEnvironment = require(require("@react-native/jest-preset").testEnvironment);

/** Puts a test file's phone in Los Angeles. A test can't, because its `process.env` is a copy. */
module.exports = class LosAngelesEnvironment extends PhoneEnvironment {
  usualZone = process.env.TZ;

  async setup() {
    process.env.TZ = "America/Los_Angeles";
    await super.setup();
  }

  async teardown() {
    if (this.usualZone) process.env.TZ = this.usualZone;
    else delete process.env.TZ;
    await super.teardown();
  }
};
