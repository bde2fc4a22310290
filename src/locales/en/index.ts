import { achievements } from './achievements';
import { adjust } from './adjust';
import { backup } from './backup';
import { common } from './common';
import { countdown } from './countdown';
import { detail } from './detail';
import { guide } from './guide';
import { history } from './history';
import { home } from './home';
import { pacing } from './pacing';
import { profile } from './profile';
import { result } from './result';
import { settings } from './settings';
import { share } from './share';
import { stats } from './stats';
import { target } from './target';
import { workout } from './workout';

export const en = {
  achievements,
  adjust,
  backup,
  common,
  countdown,
  detail,
  guide,
  history,
  home,
  pacing,
  profile,
  result,
  settings,
  share,
  stats,
  target,
  workout,
};
