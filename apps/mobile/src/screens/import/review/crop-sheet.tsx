// Cuts a figure from a page of a PDF, and adds it to a draft.
import { type LooseQuestion, optionLetter } from '@aqb/domain';
import type { Box, ByteSource, PdfFile } from '@aqb/formats';
import { type DraftOrigin, storeMedia } from '@aqb/storage';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  Button,
  ChoiceRow,
  Failed,
  IconButton,
  Loading,
  Row,
  RowGroup,
  Sheet,
  Text,
} from '../../../components/kit';
import { forgetPictureUri, pictureUri } from '../../../device/picture-uri';
import { useAction } from '../../../hooks/use-action';
import { openPdfOf } from '../../../workflows/import-sources';
import { CropFrame, type PagePicture } from './crop-frame';

/** In pixels, for the whole width of a page. */
const SHOWN_WIDTH = 1100;
const CROPPED_WIDTH = 1700;
const MIDDLE: Box = { left: 0.25, top: 0.35, right: 0.75, bottom: 0.65 };

/** A field, or an option's place. */
type Destination = 'stem' | 'explanation' | number;

function withFigure(question: LooseQuestion, destination: Destination, figure: string): LooseQuestion {
  const after = (text: string) => (text.trim() ? `${text.trimEnd()}\n\n${figure}` : figure);
  if (typeof destination === 'string') return { ...question, [destination]: after(question[destination]) };
  const options = question.options.map((option, at) =>
    at === destination ? { ...option, text: after(option.text) } : option,
  );
  return { ...question, options };
}

function usePagePicture(openFile: () => Promise<ByteSource>, page: number) {
  const [pdf, setPdf] = useState<PdfFile>();
  const [drawn, setDrawn] = useState<PagePicture & { page: number }>();
  const [error, setError] = useState<unknown>();

  const open = useEffectEvent(() => openFile().then(openPdfOf));
  useEffect(() => {
    const opening = open();
    opening.then(setPdf, setError);
    return () => void opening.then((file) => file.close()).catch(() => undefined);
  }, []);

  useEffect(() => {
    let wanted = true;
    pdf
      ?.drawPage(page, { width: SHOWN_WIDTH, type: 'jpg' })
      .then(
        ({ bytes, ...size }) => wanted && setDrawn({ ...size, page, uri: pictureUri(bytes, 'image/jpeg') }),
      )
      .catch((failure: unknown) => wanted && setError(failure));
    return () => void (wanted = false);
  }, [pdf, page]);

  useEffect(() => drawn && (() => forgetPictureUri(drawn.uri)), [drawn]);

  return { pdf, picture: drawn?.page === page ? drawn : undefined, error };
}

interface CropSheetProps {
  openFile: () => Promise<ByteSource>;
  origin: DraftOrigin;
  question: LooseQuestion;
  onChange: (question: LooseQuestion) => void;
  onClose: () => void;
}

export function CropSheet({ openFile, origin, question, onChange, onClose }: CropSheetProps) {
  const { run, busy } = useAction();
  const [page, setPage] = useState(origin.page ?? 1);
  const [crop, setCrop] = useState(origin.box ?? MIDDLE);
  const [destination, setDestination] = useState<Destination>('stem');
  const { pdf, picture, error } = usePagePicture(openFile, page);
  const options = question.type === 'choice' ? question.options : [];

  const add = () =>
    run(async (database) => {
      if (!pdf) return;
      const { bytes } = await pdf.drawPage(page, {
        crop,
        width: CROPPED_WIDTH * (crop.right - crop.left),
        type: 'png',
      });
      onChange(withFigure(question, destination, `![](${await storeMedia(database, bytes, 'png')})`));
      onClose();
    });

  return (
    <Sheet
      fill
      title="Crop a figure"
      subtitle="Drag across it, or move a corner"
      onClose={onClose}
      footer={
        <>
          <Row justify="center">
            <IconButton
              icon="back"
              label="Previous page"
              disabled={page <= 1}
              onPress={() => setPage(page - 1)}
            />
            <Text variant="secondary">{pdf ? `Page ${page} of ${pdf.pageCount}` : `Page ${page}`}</Text>
            <IconButton
              icon="chevronRight"
              label="Next page"
              disabled={!pdf || page >= pdf.pageCount}
              onPress={() => setPage(page + 1)}
            />
          </Row>
          <RowGroup>
            <ChoiceRow<Destination>
              title="Add to"
              choices={[
                { value: 'stem', label: 'Question' },
                ...options.map((_, value) => ({ value, label: `Option ${optionLetter(value)}` })),
                { value: 'explanation', label: 'Explanation' },
              ]}
              value={destination}
              onChange={setDestination}
            />
          </RowGroup>
          <Button label="Add figure" busy={busy} disabled={!picture} onPress={() => void add()} />
        </>
      }
    >
      {picture ? (
        <CropFrame picture={picture} crop={crop} onChange={setCrop} />
      ) : error ? (
        <Failed error={error} />
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}
