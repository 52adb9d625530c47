import fs from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

const CONTRACT_PATH = path.join(__dirname, '../../server/api/openapi.yaml');
const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** Rewrites OpenAPI 3.0's `nullable` as JSON Schema. Ajv accepts `nullable` only beside `type`. */
function convertNullable(key, value) {
  if (value?.nullable !== true) return value;
  const { nullable, ...schema } = value;
  return { anyOf: [{ type: 'null' }, schema] };
}

const contract = parse(fs.readFileSync(CONTRACT_PATH, 'utf8'), convertNullable);

function createValidator(options) {
  const ajv = addFormats(new Ajv({ strict: false, allErrors: true, logger: false, ...options }));
  const compiledSchemas = new WeakMap();

  return function listSchemaErrors(schema, value, valueName) {
    if (!compiledSchemas.has(schema)) {
      compiledSchemas.set(schema, ajv.compile({ ...schema, components: contract.components }));
    }
    const validate = compiledSchemas.get(schema);
    return validate(value) ? [] : [ajv.errorsText(validate.errors, { dataVar: valueName })];
  };
}

const listBodyErrors = createValidator();
// Parameters arrive as strings.
const listParameterErrors = createValidator({ coerceTypes: true });

function resolveReference(node) {
  if (!node?.$ref) return node;
  const [, , section, name] = node.$ref.split('/');
  return contract.components[section][name];
}

const operations = Object.entries(contract.paths).flatMap(([pathTemplate, pathItem]) =>
  HTTP_METHODS.filter((method) => pathItem[method]).map((method) => ({
    ...pathItem[method],
    method,
    routePath: pathTemplate.replace(/{(\w+)}/g, ':$1'),
    parameters: [pathItem.parameters, pathItem[method].parameters]
      .flatMap((parameters) => parameters ?? [])
      .map(resolveReference),
  })),
);

/** Returns the contract's operation with its `method` and its Express `routePath`. */
export function getOperation(operationId) {
  const operation = operations.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new Error(`openapi.yaml has no operationId "${operationId}"`);
  return operation;
}

/** Returns the lowest 2xx status code that the operation declares. */
export function getSuccessStatus(operation) {
  return Number(Object.keys(operation.responses).find((status) => status.startsWith('2')));
}

/** Lists the ways in which an Express request violates the operation. */
export function listRequestViolations(operation, request) {
  const sources = { path: request.params, query: request.query, header: request.headers };

  const parameterViolations = operation.parameters.flatMap((parameter) => {
    const key = parameter.in === 'header' ? parameter.name.toLowerCase() : parameter.name;
    const value = sources[parameter.in][key];
    if (value === undefined) return parameter.required ? [`${parameter.name} is required`] : [];
    return listParameterErrors(parameter.schema, value, parameter.name);
  });

  const undeclaredParameters = Object.keys(request.query)
    .filter((name) => !operation.parameters.some((parameter) => parameter.name === name))
    .map((name) => `query parameter ${name} is not declared`);

  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const hasBody = request.body !== undefined || operation.requestBody?.required;
  const bodyViolations =
    bodySchema && hasBody ? listBodyErrors(bodySchema, request.body, 'request body') : [];

  return [...parameterViolations, ...undeclaredParameters, ...bodyViolations];
}

/** Lists the ways in which a response violates the operation. */
export function listResponseViolations(operation, { status, body }) {
  const response = resolveReference(operation.responses[status] ?? operation.responses.default);
  if (!response) return [`status ${status} is not declared`];
  const schema = response.content?.['application/json']?.schema;
  return schema ? listBodyErrors(schema, body, 'response body') : [];
}
