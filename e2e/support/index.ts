export { expect } from '@playwright/test';
export {
  createAccount,
  expireEntitlement,
  listEmails,
  pullRecords,
  pushRecords,
  requestJson,
  setEntitlement,
  uploadPhoto,
} from '../../dev/api-client';
export { readSamplePhoto, seedPractice } from '../../dev/seed/seed-practice';
export { listOpenedLinks, pickDate, pickTime, setAirplaneMode, waitUntilSynced } from './device-controls';
export { test } from './fixtures';
export { takeScreenshots } from './screenshots';
