// The headers that every response carries.
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const OWN = ["'self'"];
const ON_DEVICE = [...OWN, 'blob:', 'data:'];
/** The learner may set another server's address, and may ask to see a remote image. */
const REMOTE = ['http:', 'https:'];

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: OWN,
        scriptSrc: [...OWN, "'wasm-unsafe-eval'"],
        workerSrc: [...OWN, 'blob:'],
        // react-native-web and KaTeX write their styles into the page.
        styleSrc: [...OWN, "'unsafe-inline'"],
        fontSrc: ON_DEVICE,
        mediaSrc: ON_DEVICE,
        imgSrc: [...ON_DEVICE, ...REMOTE],
        connectSrc: [...ON_DEVICE, ...REMOTE],
        objectSrc: ["'none'"],
        baseUri: OWN,
        formAction: OWN,
        frameAncestors: ["'none'"],
      },
    },
    // An opener policy would cut the sign-in popup off from the app.
    crossOriginOpenerPolicy: false,
    // HTTPS is the business of the proxy in front, which knows which names it serves.
    strictTransportSecurity: false,
  });
}
