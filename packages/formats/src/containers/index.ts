// Zip and XML, which several formats are built on.
export {
  childOf,
  childrenOf,
  descendantsOf,
  eachElement,
  markupOf,
  parseXml,
  rootNameOf,
  streamXml,
  textOf,
} from './xml';
export type { XmlAttributes, XmlElement, XmlListener, XmlSource } from './xml';
export { damagedFile, DOCUMENT_LIMITS, openZip, PACKAGE_LIMITS, type Zip, type ZipLimits } from './zip';
