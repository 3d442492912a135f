import {isValidVersion} from './versions';

const DATETIME_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export const LOOK_FIELDS = ['themeId', 'frameId', 'patternId', 'markerSetId'];

export function isText(value) {
  return typeof value === 'string' && value !== '';
}

function isNullableDatetime(value) {
  return value === null || (isText(value) && DATETIME_PATTERN.test(value));
}

function isNullableMembership(value) {
  return (
    value === null ||
    (isText(value?.sharedBoardId) &&
      isText(value.memberId) &&
      ['owner', 'member'].includes(value.role))
  );
}

/** Returns a validator for records with the given fixed and versioned fields. */
function createValidator(identityFields, validatorsByField) {
  const fields = Object.keys(validatorsByField);
  return record =>
    identityFields.every(field => isText(record?.[field])) &&
    record.purgedVersion === undefined &&
    fields.every(
      field =>
        validatorsByField[field](record[field]) &&
        isValidVersion(record.versions?.[field]),
    );
}

export const isValidNote = createValidator(['id', 'boardId', 'createdBy'], {
  text: isText,
  colorId: isText,
  position: Number.isSafeInteger,
  crossedAt: isNullableDatetime,
  erasedAt: isNullableDatetime,
});

export const isValidBoard = createValidator(['id'], {
  name: isText,
  position: Number.isSafeInteger,
  ...Object.fromEntries(LOOK_FIELDS.map(field => [field, isText])),
  erasedAt: isNullableDatetime,
  membership: isNullableMembership,
});

export const isValidSettings = createValidator(['id'], {
  displayName: value => typeof value === 'string',
  notifyAdded: value => typeof value === 'boolean',
  notifyChecked: value => typeof value === 'boolean',
});

export function isValidTombstone(value) {
  return isText(value?.id) && isValidVersion(value.purgedVersion);
}
