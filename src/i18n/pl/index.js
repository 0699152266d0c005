import common from './common.json';
import dates from './dates.json';
import content from './content.json';
import schedule from './schedule.json';
import reminders from './reminders.json';
import game from './game.json';
import map from './map.json';
import info from './info.json';
import settings from './settings.json';

export const pl = { common, dates, content, schedule, reminders, game, map, info, settings };
