import { REQUEST_TIMEOUT_MS } from '../services/online';
import type { ErrorTexts } from './types';

export const ONLINE_ERROR_TEXTS: ErrorTexts = {
  offline: () => 'No connection',
  'request-timeout': () => `No answer after ${REQUEST_TIMEOUT_MS / 1000} s`,
  'backend-not-configured': () => 'This copy of Cellwright was built without online features.',
  'backend-unreachable': () => 'The server could not be reached. Check your connection.',

  'invalid-request': () => 'The server could not read this text. Try other words.',
  'invalid-material-query': () => 'Enter a formula such as SrTiO3, or an ID such as mp-149 or 1000041.',
  'not-found': () => 'The database has no structure for this entry. Choose another.',
  'request-too-large': () => 'The text is too long. Shorten it.',
  'assistant-refused': () => 'The assistant declined this question.',
  'rate-limited': () => 'Too many requests. Wait a minute.',
  'internal-error': () => 'The server had a problem. Try again shortly.',
  'provider-failed': () => 'The service had a problem. Try again shortly.',
  'provider-busy': () => 'The service is busy. Try again in a minute.',
  'provider-timeout': () => 'The service took too long to answer.',
  'assistant-unavailable': () => 'The assistant is unavailable. Try again later.',

  'speech-not-allowed': () => 'Voice input is not allowed. Allow it in Settings, or type your question.',
  'speech-unavailable': () => 'Speech recognition is off, or lacks your language. Type your question instead.',
  'speech-on-device-failed': () => 'This device could not transcribe by itself. Hold the button to try again.',
  'speech-failed': () => 'Could not transcribe. Hold the button to try again.',
};
