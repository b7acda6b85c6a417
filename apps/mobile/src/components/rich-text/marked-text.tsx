// A field drawn with the platform's own text, by react-native-marked.
import { type Atom, isMediaId, readableFormula, RichTextTokenizer, splitAtoms, unmask } from '@aqb/domain';
import { isValidElement, useMemo, type ReactNode } from 'react';
import { ScrollView, Text, View, type ViewStyle } from 'react-native';
import { useMarkdown, type RendererInterface } from 'react-native-marked';

import { fonts, radius, space, textStyles, themedStyles } from '../../theme';
import { Badge } from '../kit/badge';
import { RemoteImage, remoteImageLabel, StoredImage } from '../images/picture';
import { Column, Divider, Row } from '../kit/layout';
import { useTextScale } from '../kit/text-scale';
import { Bold, Italic } from './emphasis';
import { type FieldViewProps, openLink } from './field-view';

type Inline = string | ReactNode[];

/** Figure spaces, which a line neither breaks at nor trims. */
const GAP = '\u2007\u2007\u2007';

function EmbeddedImage({ source, label, passive }: { source: string; label?: string; passive: boolean }) {
  if (isMediaId(source)) return <StoredImage id={source} label={label} zoomable={!passive} />;
  return passive ? (
    <Badge icon="image" label={remoteImageLabel(source)} />
  ) : (
    <RemoteImage url={source} label={label} />
  );
}

const isImage = (node: ReactNode) => isValidElement(node) && node.type === EmbeddedImage;

/** The library's styles are passed over: a run inherits from the text around it. */
function rendererFor(
  { field: { atoms, numbersBlanks }, textStyle, passive }: Omit<FieldViewProps, 'markdown'>,
  styles: ReturnType<typeof useStyles>,
  scale: number,
): RendererInterface {
  let keys = 0;
  const base = [textStyle, styles.ink];

  function piece(part: string | Atom, key: number): ReactNode {
    if (typeof part === 'string') return part;
    if (part.kind === 'text') return part.text;
    if (part.kind === 'formula') return readableFormula(part.tex);
    return part.kind === 'code' ? (
      <Text key={key} style={[styles.code, { fontSize: textStyle.fontSize - 2 }]}>
        {part.text}
      </Text>
    ) : (
      <Text key={key} role="img" aria-label={`blank ${part.number}`} style={styles.blank}>
        {GAP}
        {numbersBlanks && part.number}
        {GAP}
      </Text>
    );
  }
  const inline = (content: Inline) =>
    typeof content === 'string' ? splitAtoms(content, atoms).map(piece) : content;
  // A string is a run within a line, and a list of runs is the line itself.
  const text = (content: Inline) => (
    <Text key={keys++} style={typeof content !== 'string' && base}>
      {inline(content)}
    </Text>
  );
  const image = (source: string, alt = '') => (
    <EmbeddedImage
      key={keys++}
      source={unmask(source, atoms)}
      label={unmask(alt, atoms) || undefined}
      passive={passive}
    />
  );
  const blocks = (children: ReactNode[]) => <Column key={keys++}>{children}</Column>;
  const sideways = (label: string, frame: ViewStyle, inner: ViewStyle, content: ReactNode) => (
    <ScrollView
      key={keys++}
      horizontal
      {...(!passive && { role: 'group', 'aria-label': label, tabIndex: 0 })}
      style={frame}
      contentContainerStyle={inner}
    >
      {content}
    </ScrollView>
  );
  const tableRow = (cells: ReactNode[][], rowIndex: number) => (
    <Row key={rowIndex} gap="none" align="stretch" style={rowIndex === 0 && styles.tinted}>
      {cells.map((cell, index) => {
        const words = cell.filter((node) => !isImage(node));
        return (
          <View key={index} style={styles.cell}>
            <Text style={base}>{rowIndex === 0 ? <Bold>{words}</Bold> : words}</Text>
            {cell.filter(isImage)}
          </View>
        );
      })}
    </Row>
  );

  return {
    text,
    escape: text,
    html: text,
    codespan: text,
    br: () => text('\n'),
    paragraph: blocks,
    listItem: blocks,
    image,
    linkImage: (_href, source, alt) => image(source, alt),
    hr: () => <Divider key={keys++} />,
    strong: (content) => <Bold key={keys++}>{inline(content)}</Bold>,
    em: (content) => <Italic key={keys++}>{inline(content)}</Italic>,
    del: (content) => (
      <Text key={keys++} style={styles.struck}>
        {inline(content)}
      </Text>
    ),
    blockquote: (children) => (
      <Column key={keys++} style={styles.quote}>
        {children}
      </Column>
    ),
    heading: (content, _style, depth = 1) => (
      <Text
        key={keys++}
        role={passive ? undefined : 'heading'}
        style={[base, depth <= 2 && textStyles.heading]}
      >
        <Bold>{inline(content)}</Bold>
      </Text>
    ),
    link: (content, href) => (
      <Text
        key={keys++}
        style={styles.link}
        {...(!passive && { role: 'link', onPress: () => openLink(unmask(href, atoms)) })}
      >
        {inline(content)}
      </Text>
    ),
    code: (source) =>
      sideways(
        'Code block',
        styles.codeBlock,
        styles.codeContent,
        <Text style={[textStyles.mono, styles.ink]}>{unmask(source, atoms)}</Text>,
      ),
    list: (ordered, items, _listStyle, _textStyle, start = 1) => (
      <Column key={keys++} gap="xs" role="list">
        {items.map((item, index) => (
          <Row key={index} align="flex-start" role="listitem">
            <Text style={[base, styles.marker]}>{ordered ? `${start + index}.` : '•'}</Text>
            <Column grow>{item}</Column>
          </Row>
        ))}
      </Column>
    ),
    table: (header, rows) =>
      sideways(
        'Table',
        styles.scroller,
        styles.tableContent,
        <View style={[styles.table, { width: header.length * MIN_COLUMN_WIDTH * scale }]}>
          {[header, ...rows].map(tableRow)}
        </View>,
      ),
  };
}

export function MarkedText({ field, textStyle, passive }: FieldViewProps) {
  const styles = useStyles();
  const { scale } = useTextScale();
  const options = useMemo(
    () => ({
      tokenizer: new RichTextTokenizer(),
      renderer: rendererFor({ field, textStyle, passive }, styles, scale),
    }),
    [field, textStyle, passive, styles, scale],
  );
  return <Column>{useMarkdown(field.masked, options)}</Column>;
}

/** Columns share the width until they would be narrower than this, and then the table scrolls. */
const MIN_COLUMN_WIDTH = 104;

const useStyles = themedStyles((colors) => ({
  ink: { color: colors.text },
  struck: { textDecorationLine: 'line-through' },
  link: { color: colors.tones.accent.text, textDecorationLine: 'underline' },
  blank: {
    color: colors.tones.accent.text,
    backgroundColor: colors.tones.accent.tint,
    textDecorationLine: 'underline',
  },
  code: { fontFamily: fonts.mono, backgroundColor: colors.fill },
  codeBlock: { flexGrow: 0, borderRadius: radius.small, backgroundColor: colors.fill },
  codeContent: { padding: 12 },
  quote: { paddingLeft: 12, borderLeftWidth: 3, borderColor: colors.hairline },
  marker: { minWidth: space.md, textAlign: 'right' },
  scroller: { flexGrow: 0 },
  tableContent: { flexGrow: 1 },
  table: { flexGrow: 1, borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.hairline },
  tinted: { backgroundColor: colors.fill },
  cell: {
    flex: 1,
    minHeight: 34,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
