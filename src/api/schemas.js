import { array, boolean, number, object, string } from 'yup';
import { isCalendarDate, isTimeZone, parseTimestamp } from '../utils/timestamps';
import { LIMITS } from './limits';

export const EVENT_CATEGORIES = ['concert', 'dj', 'side'];
export const PLACE_CATEGORIES = [
  'stage',
  'food',
  'info',
  'medical',
  'toilet',
  'entry',
  'station',
  'prizeDesk',
];
export const STATION_POINTS = { min: 1, max: 100 };

const RELATIVE_PATH_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;
const MAX_PATH_LENGTH = 200;

const createCheckedString = (description, isValid) =>
  string().test({
    message: ({ path, value }) => `${path} must be ${description}, received "${value}"`,
    skipAbsent: true,
    test: value => isValid(value),
  });

// Ids and paths become object keys, where "constructor" would match a prototype member.
const isSafeKey = value => !(value in Object.prototype);

export const idSchema = createCheckedString('an id that is not a reserved word', isSafeKey);
const timestamp = createCheckedString(
  'an ISO timestamp with an offset',
  value => parseTimestamp(value) !== null,
);
const relativePath = createCheckedString(
  `a relative path of at most ${MAX_PATH_LENGTH} letters, digits, "_", "-" and "."`,
  value => value.length <= MAX_PATH_LENGTH && RELATIVE_PATH_PATTERN.test(value) && isSafeKey(value),
);
const sha256 = createCheckedString('a lowercase hex SHA-256', value =>
  /^[0-9a-f]{64}$/.test(value),
);

const id = idSchema.required();
const requiredText = string().required();
const optionalText = string().nullable();
const count = number().integer().min(0).required();
const fraction = number().min(0).max(1).required();
const latitude = number().min(-90).max(90).required();
const longitude = number().min(-180).max(180).required();
const sitePlanPixels = number().integer().min(1).max(LIMITS.sitePlanPixels).required();

export const manifestSchema = object({
  version: count,
  updatedAt: timestamp.required(),
  festivalId: idSchema.min(1).nullable(),
  staffPinHash: string()
    .matches(/^([0-9a-f]{64})?$/, '${path} must be a lowercase hex SHA-256 or empty')
    .nullable(),
  files: array(
    object({ name: relativePath.required(), hash: sha256.required() }).required(),
  ).required(),
}).required();

const festivalSchema = object({
  name: optionalText,
  venue: optionalText,
  timeZone: createCheckedString('an IANA time zone', isTimeZone),
  dayStartsAt: createCheckedString('a time as HH:mm', value =>
    /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
  ),
  days: array(createCheckedString('a date as YYYY-MM-DD', isCalendarDate).required()),
  storeLinks: object({ ios: optionalText, android: optionalText }).nullable(),
  notice: object({ text: requiredText, expiresAt: timestamp.nullable() }).nullable(),
});

// Categories and info kinds are free text so that a newer feed still opens in this app.
const eventSchema = object({
  id,
  title: requiredText,
  stageId: requiredText,
  category: requiredText,
  startsAt: timestamp.required(),
  endsAt: timestamp.required(),
  previousStartsAt: timestamp.nullable(),
  description: optionalText,
  imagePath: relativePath.nullable(),
  changed: boolean(),
  cancelled: boolean(),
});

const stageSchema = object({ id, name: requiredText, placeId: optionalText });

const placeSchema = object({
  id,
  name: requiredText,
  category: requiredText,
  x: fraction,
  y: fraction,
  description: optionalText,
});

const siteMapSchema = object({
  imagePath: relativePath.required(),
  widthPx: sitePlanPixels,
  heightPx: sitePlanPixels,
  edgeColor: createCheckedString('a color as #rrggbb', value =>
    /^#[0-9a-f]{6}$/i.test(value),
  ).nullable(),
  bounds: object({
    nwLat: latitude,
    nwLng: longitude,
    seLat: latitude,
    seLng: longitude,
  }).nullable(),
  controlPoints: array(
    object({ x: fraction, y: fraction, lat: latitude, lng: longitude }).required(),
  )
    .length(3)
    .nullable(),
});

const stationSchema = object({
  id,
  name: requiredText,
  placeId: optionalText,
  points: number().integer().min(STATION_POINTS.min).max(STATION_POINTS.max).required(),
  activeFrom: timestamp.required(),
  activeTo: timestamp.required(),
  secret: requiredText,
});

const prizeSchema = object({
  id,
  name: requiredText,
  cost: count,
  stock: count,
  icon: optionalText,
});

const infoSectionSchema = object({
  id,
  kind: requiredText,
  title: requiredText,
  summary: optionalText,
  body: optionalText,
  contacts: array(
    object({
      label: requiredText,
      description: optionalText,
      phone: optionalText,
      email: optionalText,
    }).required(),
  ).nullable(),
});

/** Kinds whose file holds one object. */
export const OBJECT_SCHEMAS = {
  festival: festivalSchema.required(),
  sitemap: siteMapSchema.required(),
};

/** Kinds whose file holds an array of these records. */
export const RECORD_SCHEMAS = {
  events: eventSchema.required(),
  stages: stageSchema.required(),
  places: placeSchema.required(),
  stations: stationSchema.required(),
  prizes: prizeSchema.required(),
  info: infoSectionSchema.required(),
};
