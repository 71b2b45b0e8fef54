const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const axios = require('axios');
const tsx = require('tsx/cjs/api');
const { WebSocket } = require('ws');

let backend;

/** Loaded on first use and once for each worker, so tests that need no server do not pay for it. */
const loadBackend = () => {
  backend ??= tsx.require('../../../server/test/backend.ts', __filename);
  return backend;
};

/**
 * This file runs outside Jest's sandbox, where nothing is mocked and Node's own packages resolve.
 * From here the tests get the real server, and real connections to it.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    Object.defineProperty(this.global, 'backend', { get: loadBackend });
    this.global.WebSocket = WebSocket;
    this.global.httpAdapter = axios.getAdapter('http');
  }
};
