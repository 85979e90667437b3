const { waitForStableDate } = require('./fixtures');

// Jest awaits this function before it loads each test file, so dates in the file's top-level constants stay valid.
module.exports = waitForStableDate;
