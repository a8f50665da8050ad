import admin from './en/admin.json';
import attendance from './en/attendance.json';
import auth from './en/auth.json';
import clock from './en/clock.json';
import common from './en/common.json';
import demo from './en/demo.json';
import errors from './en/errors.json';
import files from './en/files.json';
import payroll from './en/payroll.json';
import people from './en/people.json';
import settings from './en/settings.json';
import supervision from './en/supervision.json';
import sync from './en/sync.json';
import terminal from './en/terminal.json';

export const en = {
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
