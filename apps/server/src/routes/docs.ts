// The OpenAPI description, and Swagger's page for it with its contrast and labels mended.
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const STYLE = `
  .opblock-get .opblock-summary-method, .btn.execute { background: #0066d6 !important; }
  .opblock-post .opblock-summary-method, .version-stamp { background: #1b7339 !important; }
  .opblock-delete .opblock-summary-method { background: #c4261d !important; }
  .title small:not(.version-stamp), .download-contents { background: #58585d !important; }
  .info .url, .btn.authorize, .prop-type { color: #0058b8 !important; }
  .btn.cancel, .star, .parameter__name.required::after, .parameter__name span { color: #b3211a !important; }
  .parameter__in, .response-control-media-type__accept-message, .response-undocumented,
  .model .property.primitive, .prop-format { color: #58585d !important; }
`;

const LABELS = {
  '.body-param__text': 'Request body',
  '.close-modal': 'Close',
  '.model-box-control:not(:has(.model-title))': 'Show or hide the fields',
  '.copy-to-clipboard button': 'Copy',
  '.parameters select': 'Value',
};

const SCRIPT = `new MutationObserver(() => {
  for (const [selector, label] of Object.entries(${JSON.stringify(LABELS)}))
    for (const control of document.querySelectorAll(selector)) control.ariaLabel = label;
  for (const scroller of document.querySelectorAll('pre.microlight')) scroller.tabIndex = 0;
}).observe(document.body, { childList: true, subtree: true });`;

/** It describes the routes that are added to `app` afterwards. */
export async function addDocs(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Ai Question Bank', version: '1.1.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    // Deep links would put a link inside each button, and the highlighting is too faint.
    uiConfig: { layout: 'BaseLayout', deepLinking: false, syntaxHighlight: false },
    theme: {
      title: 'Ai Question Bank API',
      css: [{ filename: 'contrast.css', content: STYLE }],
      js: [{ filename: 'labels.js', content: SCRIPT }],
    },
  });
}
