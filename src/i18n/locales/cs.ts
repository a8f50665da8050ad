import admin from './cs/admin.json';
import attendance from './cs/attendance.json';
import auth from './cs/auth.json';
import clock from './cs/clock.json';
import common from './cs/common.json';
import demo from './cs/demo.json';
import errors from './cs/errors.json';
import files from './cs/files.json';
import payroll from './cs/payroll.json';
import people from './cs/people.json';
import settings from './cs/settings.json';
import supervision from './cs/supervision.json';
import sync from './cs/sync.json';
import terminal from './cs/terminal.json';

export const cs = {
  admin,
  attendance,
  auth,
  clock,
  common,
  demo,
  errors,
  files,
  payroll,
  people,
  settings,
  supervision,
  sync,
  terminal,
};
