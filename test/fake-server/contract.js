import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApiDocument from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false }));
const validatorsBySchema = new Map();

const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    pathPattern: new RegExp(`^${path.replaceAll(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    successStatus: Number(Object.keys(operation.responses)[0]),
  })),
);

export function findOperation(method, path) {
  const operation = operations.find(
    (candidate) => candidate.method === method && candidate.pathPattern.test(path),
  );
  if (!operation) {
    throw new Error(`openapi.json has no operation for ${method} ${path}`);
  }
  return operation;
}

export function validateRequestBody(operation, body) {
  validateJson(operation.requestBody, body, `${operation.operationId} request`);
}

export function validateReplyBody(operation, status, body) {
  const response = operation.responses[status] ?? operation.responses[`${String(status)[0]}XX`];
  validateJson(response, body, `${operation.operationId} reply`);
}

function validateJson(bodyDefinition, body, description) {
  const schema = bodyDefinition?.content?.['application/json']?.schema;
  if (!schema) {
    return;
  }
  if (!validatorsBySchema.has(schema)) {
    validatorsBySchema.set(
      schema,
      ajv.compile({ ...schema, components: openApiDocument.components }),
    );
  }
  const validator = validatorsBySchema.get(schema);
  if (!validator(body)) {
    throw new Error(`${description} violates openapi.json: ${ajv.errorsText(validator.errors)}`);
  }
}
