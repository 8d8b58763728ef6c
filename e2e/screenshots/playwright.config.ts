import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

/** The narrow projects open the books with long names and large amounts. */
export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  timeout: 300_000,
  projects: [
    {name: 'light', use: {colorScheme: 'light'}},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {name: 'narrow-light', use: {colorScheme: 'light', viewport: {width: 320, height: 640}}},
    {name: 'narrow-dark', use: {colorScheme: 'dark', viewport: {width: 320, height: 640}}},
  ],
});
