import { PassThrough, Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';

import { stringify } from 'csv-stringify/sync';
import { chunk } from 'es-toolkit';
import ExcelJS from 'exceljs';
import type { Response } from 'express';

export interface Table {
  name: string;
  /** Each column's heading, by the field that it shows. The field `date` holds a `YYYY-MM-DD`. */
  columns: Record<string, string>;
  /** The fields that hold numbers, each with its format in a workbook. */
  numbers: Record<string, string>;
  batches: AsyncIterable<object[]> | Iterable<object[]>;
}

export const sendCsv = (response: Response, fileName: string, { columns, batches }: Table) => {
  // A name that starts with "=" must stay a name in a spreadsheet.
  const format = {
    columns,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  };
  async function* chunks() {
    // Without the byte order mark, Excel garbles names that are not in Latin letters.
    yield stringify([], { ...format, header: true, bom: true });
    for await (const rows of batches) yield stringify(rows, format);
  }
  return pipeline(
    Readable.from(chunks(), { objectMode: false }),
    response.attachment(`${fileName}.csv`),
  );
};

const ROWS_BETWEEN_PAUSES = 100;
const LEAST_NUMBER_WIDTH = 14;
const TEXT_WIDTH = 22;

const columnOf = (key: string, header: string, numFmt?: string): Partial<ExcelJS.Column> =>
  numFmt
    ? {
        key,
        header,
        width: Math.max(LEAST_NUMBER_WIDTH, header.length + 3),
        style: { numFmt, alignment: { horizontal: 'right' } },
      }
    : { key, header, width: TEXT_WIDTH, style: { alignment: { horizontal: 'left', indent: 1 } } };

const writeWorkbook = async (stream: PassThrough, tables: Table[]) => {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  for (const { name, columns, numbers, batches } of tables) {
    const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
    sheet.columns = Object.entries(columns).map(([key, header]) =>
      columnOf(key, header, key === 'date' ? 'yyyy-mm-dd' : numbers[key]),
    );
    sheet.getRow(1).font = { bold: true };

    for await (const batch of batches) {
      for (const rows of chunk(batch, ROWS_BETWEEN_PAUSES)) {
        if (stream.destroyed) return;
        for (const row of rows)
          sheet.addRow('date' in row ? { ...row, date: new Date(String(row.date)) } : row).commit();
        // Other requests get their turn.
        await setImmediate();
      }
    }
    sheet.commit();
  }
  await workbook.commit();
};

/** A sheet for each table. Text stays text, whatever it looks like. */
export const sendWorkbook = (response: Response, fileName: string, tables: Table[]) => {
  const stream = new PassThrough();
  return Promise.all([
    pipeline(stream, response.attachment(`${fileName}.xlsx`)),
    writeWorkbook(stream, tables),
  ]);
};
