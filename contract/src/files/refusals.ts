export const FILE_REFUSALS = {
  file_missing: 400,
  range_outside_file: 416,
  file_empty: 400,
  file_too_large: 413,
  file_type_refused: 415,
  wrong_file_kind: 400,
  picture_too_large: 413,
  picture_unreadable: 415,
  ensemble_storage_full: 413,
  account_storage_full: 413,
} as const;
