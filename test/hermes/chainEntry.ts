import '../../src/platform/native/polyfills';

export { runChains } from './runChains';
