// Makes bad requests from a good one. Each has a `fault` that says what was done to it.
import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { MAX_BODY_BYTES } from '../../server/http/body.js';
import { fieldsOf, replaced } from './fields.js';
import { badValues, extremeValues, nested } from './values.js';

let seed = Number(process.env.BAD_INPUT_SEED ?? 1);
const draw = (arbitrary) => fc.sample(arbitrary, { seed: seed++, numRuns: 1 })[0];

const describe = (value) => inspect(value, { maxStringLength: 40, maxArrayLength: 3 });

function withEachField(request, valuesFor) {
  return ['query', 'form', 'body'].flatMap((part) =>
    fieldsOf(request[part]).flatMap((field) =>
      valuesFor(field, part === 'body').map((value) => ({
        ...request,
        [part]: replaced(request[part], field.path, value),
        field: field.path[0],
        fault: `${part}.${field.path.join('.')} = ${describe(value)}`,
      })),
    ),
  );
}

export const withBadFields = (request) =>
  withEachField(request, (field, isJson) => [
    ...badValues(field, isJson).map(draw),
    ...(isJson ? [] : [[field.example, field.example]]),
  ]);

export const withExtremeFields = (request) => withEachField(request, extremeValues);

const BAD_IDS = ['%00', '%ED%A0%80', '%', '1e999', '__proto__', "'%20or%201=1", '9'.repeat(4000)];

const withBadIds = (request) =>
  Object.keys(request.params ?? {}).flatMap((name) =>
    BAD_IDS.map((id) => ({
      ...request,
      params: { ...request.params, [name]: id },
      fault: `:${name} = ${describe(id)}`,
    })),
  );

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const OVERSIZE = `{"text":"${'x'.repeat(MAX_BODY_BYTES)}"}`;
const GZIP_BOMB = gzipSync(Buffer.alloc(50_000_000, ' '));
const noise = () => Buffer.from([0xff, ...draw(fc.uint8Array({ minLength: 50, maxLength: 500 }))]);

const badBodies = (json) => ({
  'cut short': [JSON_TYPE, json.slice(0, -1)],
  'a bare value': [JSON_TYPE, draw(fc.constantFrom('null', '7', '"text"', 'true'))],
  noise: [JSON_TYPE, noise()],
  'not UTF-8': [JSON_TYPE, Buffer.from(`${json.slice(0, -1)},"by":"Bjørn"}`, 'latin1')],
  'deeply nested': [JSON_TYPE, nested(90_000)],
  oversize: [JSON_TYPE, OVERSIZE],
  'an unknown charset': [`${JSON_TYPE}; charset=ebcdic`, json],
  'an unknown encoding': [JSON_TYPE, json, 'rot13'],
  'broken gzip': [JSON_TYPE, noise(), 'gzip'],
  'a gzip bomb': [JSON_TYPE, GZIP_BOMB, 'gzip'],
  'JSON under another type': [draw(fc.constantFrom('text/plain', 'text/xml', ';;', '*/*')), json],
  'JSON as a form': [FORM_TYPE, json],
  'an oversize form': [FORM_TYPE, OVERSIZE],
  'a form of many fields': [FORM_TYPE, 'a[b]=1&'.repeat(1000)],
  'multipart without a boundary': ['multipart/form-data', noise()],
  'multipart cut short': ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-d'],
});

function withBadBodies(request) {
  if (request.route.startsWith('GET')) return [];
  const json = JSON.stringify({ ...request.body, padding: 1 });
  return Object.entries(badBodies(json)).map(([name, [type, bytes, encoding = 'identity']]) => ({
    ...request,
    raw: { bytes, headers: { 'Content-Type': type, 'Content-Encoding': encoding } },
    fault: `the body is ${name}`,
  }));
}

function withBadFiles(request) {
  if (!request.upload) return [];
  const [[name, good]] = request.upload;
  const files = {
    empty: [],
    noise: [noise()],
    'cut short': [good.slice(0, good.size - 20)],
    'an SVG': ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    oversize: [good, Buffer.alloc(16 * 2 ** 20)],
  };
  return Object.entries(files).map(([fault, parts]) => {
    const upload = new FormData();
    upload.set(name, new Blob(parts), 'photo.jpg');
    return { ...request, upload, fault: `the file is ${fault}` };
  });
}

const withOversizeAddress = ({ route, token, params }) => ({
  ...{ route, token, params },
  query: { padding: 'x'.repeat(20_000) },
  fault: 'the address is oversize',
});

export const badRequests = (request) => [
  ...withBadFields(request),
  ...withBadIds(request),
  ...withBadBodies(request),
  ...withBadFiles(request),
  withOversizeAddress(request),
];
