// The columns of every sheet in an import, one sheet at a time.
import type { Corrections, Table } from '@aqb/formats';
import { useMemo } from 'react';

import { ChoiceRow, RowGroup } from '../../components/kit';
import type { ImportSource } from '../../workflows/import-sources';
import { ColumnPreview } from './column-preview';

/** The sheets that hold questions, with their columns as the learner has left them. */
export function useSheets({ formats, material }: ImportSource, corrections: Corrections) {
  return useMemo(
    () =>
      material.files.flatMap(({ name }, file) => {
        if (formats.answeredFile(material, corrections, file) !== undefined) return [];
        const hasKey = formats.keyFileOf(material, corrections, file) >= 0;
        return formats.tablesOf(material, corrections, file).map((table, place) => ({
          file,
          place,
          table,
          label:
            [material.files.length > 1 && name, table.sheet].filter(Boolean).join(' › ') ||
            `Table ${place + 1}`,
          optionColumns: formats.columnsWith(table, 'option'),
          missing: hasKey ? undefined : formats.whatIsMissing(table),
          styleChoices: formats.answerStyleChoices(table),
        }));
      }),
    [formats, material, corrections],
  );
}

interface SheetColumnsProps {
  sheets: ReturnType<typeof useSheets>;
  shown: number;
  onShow: (sheet: number) => void;
  corrections: Corrections;
  onChange: (corrections: Corrections) => void;
}

export function SheetColumns({ sheets, shown, onShow, corrections, onChange }: SheetColumnsProps) {
  const sheet = sheets[shown] ?? sheets[0];
  if (!sheet) return null;
  const { file, place } = sheet;

  function correct({ roles, header, answerStyle }: Table) {
    const tables = { ...corrections[file]?.tables, [place]: { roles, header, answerStyle } };
    onChange({ ...corrections, [file]: { ...corrections[file], tables } });
  }

  return (
    <>
      {sheets.length > 1 && (
        <RowGroup>
          <ChoiceRow
            title={`Sheet ${sheets.indexOf(sheet) + 1} of ${sheets.length}`}
            icon="table"
            choices={sheets.map(({ label }, value) => ({ label, value }))}
            value={sheets.indexOf(sheet)}
            onChange={onShow}
          />
        </RowGroup>
      )}
      <ColumnPreview {...sheet} onChange={correct} />
    </>
  );
}
