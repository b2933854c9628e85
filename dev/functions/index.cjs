// Set before any import, or Google's auth library probes the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';

// CommonJS, so that the exported names need no second list.
module.exports = require('./devFunctions.js').devFunctions;
