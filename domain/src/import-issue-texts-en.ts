/** The English text for each issue code, with `{{name}}` placeholders for its parameters. */
export const ENGLISH_ISSUE_TEXTS = {
  // The whole load is refused.
  file_unreadable: 'The file cannot be read ({{cause}})',
  file_too_large:
    'The file exceeds the limit of {{limit_mb}} MB for this format; split it, or save it as CSV if it is not one',
  too_many_rows: 'The load exceeds the limit of {{limit}} rows; split it',
  row_too_long: 'The row exceeds 1 MB; check for a quotation mark that is never closed',
  unsupported_format: 'Files of type {{extension}} are not supported; save it as XLSX, CSV, JSON or JSON Lines',
  unknown_encoding: 'Unknown encoding "{{encoding}}"; use a name such as utf-8, windows-1252 or utf-16le',
  invalid_encoding:
    'The file is not valid {{encoding}} text. Set the encoding (--encoding, or the source\'s setting): Excel usually saves CSV as windows-1252, and "Unicode text" as utf-16le',
  invalid_workbook: 'The file is not a readable XLSX workbook; it may be truncated or protected by a password',
  invalid_json: 'Invalid JSON syntax, such as a trailing comma, a comment, NaN, or truncated text',
  no_listings: 'The JSON has no list of listings: expected a list of objects, alone or under one key',
  empty_file: 'The file has no rows',
  missing_columns:
    'Required columns are missing: {{fields}}. Rename the headers, or save a column mapping for the source',
  duplicate_column: 'Two columns are named "{{header}}"; rename or remove one',
  month_first_dates: 'The dates are written month first; write them day first (31/01/2028) or as 2028-01-31',
  three_decimal_prices:
    'The separator may mark thousands or, as in row {{other_row}}, decimals; write prices with at most two decimals',
  truncated_file:
    'The last row is malformed, so the complete load seems truncated. If the file is whole, pass --confirm',
  missing_pages:
    'The complete load has {{page_count}} of the {{total_page_count}} pages of a PVP reply. Add the others, or pass --confirm',
  too_many_missing:
    'The complete load lacks {{missing_count}} of the {{upcoming_count}} upcoming auctions of its source. If the file is whole, pass --confirm',
  location_unreachable: "The source's location cannot be read ({{cause}})",
  no_new_file: 'No new file has arrived',
  nothing_loaded: 'The files have no usable row',
  unexpected_error: 'The import stopped on an unexpected error ({{cause}})',

  // The row is rejected if the field is required. Otherwise the value is dropped, with a warning.
  missing_value: 'No value is given',
  invalid_value: 'Unreadable value {{value}}',
  invalid_date: 'Unreadable date {{value}} (write one date, day first: 14/03/2028 or 14/03/2028 10:30)',
  invalid_time: 'Unreadable time {{value}} (write it as 10:30)',
  invalid_amount: 'Unreadable amount {{value}} (write one amount in euros, in figures: 121.500,50)',
  invalid_area: 'Unreadable area {{value}} (write one area: 74,5 mq or ha 2.05.30)',
  invalid_url: 'Unreadable link {{value}} (the text of the cell must be the whole address, from https://)',
  impossible_year: 'The year {{year}} is impossible',
  unknown_town: 'No Italian town has this name',
  no_town_in_address: 'No town is given, and the address does not end with one, as in "Via Po 3, Rho (MI)"',
  town_outside_province: 'The town is {{towns}}, which is not in the stated province',
  ambiguous_town: 'The name fits several towns: {{towns}}. Add the province',
  malformed_quotes: 'A quotation mark is misplaced or never closed',
  cell_count_mismatch:
    'The row has {{cell_count}} cells and the header has {{column_count}}; it is truncated, or a value has an unquoted separator',
  not_an_object: 'Expected a JSON object',
  id_reused: 'Row {{other_row}} has the same id and another town or lot number',

  // The row is held for staff.
  names_person: 'The text of this lot in {{town}} seems to name a person',
  base_below_minimum_offer: 'The base price {{base}} is under half the minimum offer {{minimum_offer}}',
  base_below_appraisal: 'The base price {{base}} is under a hundredth of the appraisal {{appraisal}}',

  // The row is loaded, with a warning.
  unknown_columns: 'Ignored columns: {{headers}}',
  sheet_ignored: 'The sheet was ignored, since it lacks these columns: {{fields}}',
  already_imported: 'The file was loaded before, so its rows overwrite nothing',
  invalid_link: 'A link that is not an http or https address was dropped',
  coordinates_swapped: 'Latitude and longitude were swapped, and have been swapped back',
  coordinates_outside_town: 'The coordinates are far from {{town}}; the lot is placed at the town centre',
  minimum_offer_dropped: 'The minimum offer {{minimum_offer}} is above the base price {{base}}, and was dropped',
  implausible_area: 'An apartment of {{area}} m² is implausible, so the area was dropped',
  deadline_dropped: 'The offer deadline is after the sale, and was dropped',
  text_truncated: 'The text was cut to {{limit}} characters',
  conflicting_deadlines: 'Row {{other_row}} has the same id and another offer deadline; the earlier one is used',
  conflicting_values: "Row {{other_row}} has the same id and another value; this row's is used",
  corrected_date_kept:
    'The source moves the sale of {{id}} to {{day}}, but the date that staff corrected stays; check the notice',
  warnings_omitted: '{{count}} more warnings of the kinds above are not listed',
};
