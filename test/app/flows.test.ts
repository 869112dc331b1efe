import { readdirSync } from 'node:fs';

// Jest loads the whole app again for each test file, which takes longer than most flows do.
describe.each(readdirSync('test/app/flows'))('%s', fileName => {
  jest.requireActual(`./flows/${fileName}`);
});
