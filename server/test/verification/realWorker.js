// A worker thread is outside Jest, so it needs its own TypeScript loader.
require("tsx/cjs");

module.exports = require("../../src/faceWorker");
