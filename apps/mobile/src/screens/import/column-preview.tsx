// Shows which column of a table is what, and lets the learner change it.
import { optionLetter } from '@aqb/domain';
import type { AnswerStyle, ColumnRole, Table } from '@aqb/formats';
import { useState } from 'react';

import { Banner, Column, ListRow, RowGroup, Sheet, SwitchRow } from '../../components/kit';

const ROLES: Record<ColumnRole, { name: string; hint?: string }> = {
  stem: { name: 'Question' },
  option: { name: 'Option' },
  optionList: { name: 'All options', hint: 'Together in one cell' },
  wrongOption: { name: 'Wrong option', hint: 'The answer column holds the right one' },
  correctMark: { name: 'Marks a correct option', hint: 'Yes or no, beside an option' },
  optionReason: { name: 'Reason for an option', hint: 'Goes into the explanation' },
  answer: { name: 'Answer', hint: 'Letters, numbers or text' },
  blank: { name: 'Blank', hint: 'What one gap accepts' },
  explanation: { name: 'Explanation' },
  passage: { name: 'Shared case', hint: 'Goes above the question' },
  picture: { name: 'Picture', hint: 'Names an image file' },
  reference: { name: 'Number or id' },
  type: { name: 'Type' },
  tags: { name: 'Tags' },
  folder: { name: 'Folder' },
  ignored: { name: 'Left out' },
};

const STYLES: Record<AnswerStyle, string> = {
  letters: 'Letters: A is the first option',
  text: 'The text of the correct option',
  fromOne: 'Numbers: 1 is the first option',
  fromZero: 'Numbers: 0 is the first option',
};

const SAMPLE_ROWS = 30;

function describeColumns({ rows, header, roles }: Table, optionColumns: number[]) {
  const sample = rows.slice(header + 1, header + 1 + SAMPLE_ROWS);
  const described = roles.map((role, column) => {
    const example = sample.map(({ cells }) => cells[column]?.trim()).find(Boolean) ?? '';
    const name = rows[header]?.cells[column]?.trim().slice(0, 40);
    const letter = optionLetter(optionColumns.indexOf(column));
    return {
      column,
      role,
      title: name || `Column ${column + 1}`,
      example: example.replace(/\s+/g, ' ').replace(/^(.{60}).+/u, '$1…'),
      roleName: role === 'option' ? `Option ${letter}` : ROLES[role].name,
      unused: !name && !example && role === 'ignored',
    };
  });
  return described.filter(({ unused }) => !unused);
}

interface ColumnPreviewProps {
  table: Table;
  /** The columns of options A, B, C… */
  optionColumns: number[];
  /** Why the columns cannot be read as they are. */
  missing: string | undefined;
  /** The readings of the answer column that the file leaves open. */
  styleChoices: AnswerStyle[];
  onChange: (table: Table) => void;
}

export function ColumnPreview({ table, optionColumns, missing, styleChoices, onChange }: ColumnPreviewProps) {
  const [openColumn, setOpenColumn] = useState<number>();
  const columns = describeColumns(table, optionColumns);
  const open = columns.find(({ column }) => column === openColumn);

  function setRole(role: ColumnRole) {
    onChange({ ...table, roles: table.roles.map((old, column) => (column === openColumn ? role : old)) });
    setOpenColumn(undefined);
  }

  return (
    <Column gap="md">
      {missing && <Banner tone="partial" message={`${missing} Tap a column to say what it holds.`} />}
      {styleChoices.length > 0 && (
        <RowGroup
          heading="What do the answers mean?"
          footnote="They can be read in more than one way, and the file does not settle it."
        >
          {styleChoices.map((answerStyle) => (
            <ListRow
              key={answerStyle}
              title={STYLES[answerStyle]}
              checked={table.answerStyle === answerStyle}
              onPress={() => onChange({ ...table, answerStyle })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup heading="Columns">
        {columns.map(({ column, title, example, roleName }) => (
          <ListRow
            key={column}
            title={title}
            subtitle={example || undefined}
            value={roleName}
            onPress={() => setOpenColumn(column)}
          />
        ))}
        {table.header <= 0 && (
          <SwitchRow
            title="First row names the columns"
            value={table.header === 0}
            onChange={(named) => onChange({ ...table, header: named ? 0 : -1 })}
          />
        )}
      </RowGroup>
      {open && (
        <Sheet
          title={open.title}
          subtitle={open.example || undefined}
          onClose={() => setOpenColumn(undefined)}
        >
          <RowGroup>
            {(Object.keys(ROLES) as ColumnRole[]).map((role) => (
              <ListRow
                key={role}
                title={ROLES[role].name}
                subtitle={ROLES[role].hint}
                checked={role === open.role}
                onPress={() => setRole(role)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Column>
  );
}
