const { runCleanups } = require('../support/cleanup');

afterEach(runCleanups);
