import { TZDate, tz } from '@date-fns/tz';
import type { Delivery, OrderLine } from '@yacht-delivery/contract';
import { addHours, format, isValid, parseISO, startOfHour } from 'date-fns';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../components/button.tsx';
import { Field, type FormValues } from '../components/form.tsx';

function createBlankLine(): OrderLine {
  return { id: crypto.randomUUID(), name: '', quantity: 1, unit: 'pc', note: null };
}

export function readOrder({ getText, getNumber }: FormValues, timeZone: string) {
  function readTime(name: string) {
    const time = parseISO(getText(name), { in: tz(timeZone) });
    return isValid(time) ? time.toISOString() : '';
  }
  return {
    yachtName: getText('yachtName'),
    accessNotes: getText('accessNotes'),
    recipientName: getText('recipientName') || null,
    recipientPhone: getText('recipientPhone') || null,
    windowStart: readTime('windowStart'),
    windowEnd: readTime('windowEnd'),
    orderLines: Array.from({ length: getNumber('lineCount') ?? 0 }, (_, index) => ({
      name: getText(`orderLines.${index}.name`),
      quantity: getNumber(`orderLines.${index}.quantity`),
      unit: getText(`orderLines.${index}.unit`),
      note: getText(`orderLines.${index}.note`) || null,
    })),
  };
}

const LINE_COLUMNS = [
  ['name', 'Item'],
  ['quantity', 'Quantity'],
  ['unit', 'Unit'],
  ['note', 'Note'],
] as const;

function LineFields({ initialLines }: { initialLines?: OrderLine[] }) {
  const [lines, setLines] = useState(() => initialLines ?? [createBlankLine()]);
  return (
    <>
      <input type="hidden" name="lineCount" value={lines.length} />
      {lines.map((line, index) => (
        <div key={line.id} className="line-fields">
          {LINE_COLUMNS.map(([column, label]) => (
            <Field
              key={column}
              name={`orderLines.${index}.${column}`}
              label={label}
              aria-label={`${label} ${index + 1}`}
              isLabelHidden={index > 0}
              defaultValue={line[column] ?? ''}
            />
          ))}
          <Button
            icon={Trash}
            aria-label={`Remove line ${index + 1}`}
            disabled={lines.length === 1}
            onClick={() => setLines(lines.toSpliced(index, 1))}
          />
        </div>
      ))}
      <div className="actions">
        <Button icon={Plus} onClick={() => setLines([...lines, createBlankLine()])}>
          Add a line
        </Button>
      </div>
    </>
  );
}

/** Without `delivery`, the window defaults to the next full hour. */
export function OrderFields({ delivery, timeZone }: { delivery?: Delivery; timeZone: string }) {
  const [currentHour] = useState(() => startOfHour(TZDate.tz(timeZone)));
  const formatInput = (time: string | Date) =>
    format(time, "yyyy-MM-dd'T'HH:mm", { in: tz(timeZone) });
  return (
    <>
      <div className="fields">
        <Field name="yachtName" label="Yacht" defaultValue={delivery?.yachtName} />
        <Field
          name="recipientName"
          label="Recipient"
          defaultValue={delivery?.recipientName ?? ''}
        />
        <Field
          name="recipientPhone"
          label="Recipient’s phone"
          type="tel"
          defaultValue={delivery?.recipientPhone ?? ''}
        />
      </div>
      <div className="fields">
        <Field
          name="windowStart"
          label={`From (${timeZone})`}
          type="datetime-local"
          defaultValue={formatInput(delivery?.windowStart ?? addHours(currentHour, 1))}
        />
        <Field
          name="windowEnd"
          label="Until"
          type="datetime-local"
          defaultValue={formatInput(delivery?.windowEnd ?? addHours(currentHour, 2))}
        />
      </div>
      <Field name="accessNotes" label="Access notes" defaultValue={delivery?.accessNotes} />
      <LineFields initialLines={delivery?.orderLines} />
    </>
  );
}
