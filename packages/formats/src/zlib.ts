// Stands in for `node:zlib`, with which jschardet unpacks its models, in the phone's bundle.
export { unzlibSync as inflateSync } from 'fflate';
