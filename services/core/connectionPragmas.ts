// A negative size is in KiB. The default of 2 MB cannot hold the indexes of ten years.
export const CONNECTION_PRAGMAS =
  'pragma journal_mode = wal; pragma cache_size = -16000';
