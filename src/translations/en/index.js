import admin from './admin';
import auth from './auth';
import common from './common';
import dates from './dates';
import errors from './errors';
import exportMessages from './exports';
import history from './history';
import menu from './menu';
import producerImport from './producerImport';
import producers from './producers';
import receipt from './receipt';
import summary from './summary';
import sync from './sync';
import validation from './validation';
import weighing from './weighing';

export default {
  admin,
  auth,
  common,
  dates,
  errors,
  exports: exportMessages,
  history,
  menu,
  producerImport,
  producers,
  receipt,
  summary,
  sync,
  validation,
  weighing,
};
