const { phoneProjects } = require("./test/support/phoneProjects");

module.exports = {
  projects: phoneProjects(`${__dirname}/test`),
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
};
