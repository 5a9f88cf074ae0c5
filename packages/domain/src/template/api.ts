import { endpoint, idParams, pageOf, pageQuery, revisionSchema, textSchema } from '../api';
import { templateInputSchema, templateSchema } from './schema';

const list = { method: 'GET', access: 'subscriber', response: pageOf(templateSchema) } as const;
const one = { access: 'subscriber', params: idParams } as const;

export const templateApi = {
  mine: endpoint({ ...list, path: '/templates', summary: 'Own templates', query: pageQuery }),
  put: endpoint({
    ...one,
    method: 'PUT',
    path: '/templates/:id',
    summary: 'Create or replace an own template',
    body: templateInputSchema.extend({ revision: revisionSchema.optional() }),
    response: templateSchema,
  }),
  delete: endpoint({
    ...one,
    method: 'DELETE',
    path: '/templates/:id',
    summary: 'Delete an own template',
  }),
  library: endpoint({
    ...list,
    path: '/library',
    summary:
      'Public templates: the built-in ones, then the most saved. q matches the starts of words',
    query: pageQuery.extend({ q: textSchema('A search', 80).optional() }),
  }),
  save: endpoint({
    ...one,
    method: 'POST',
    path: '/library/:id/save',
    summary: "The caller's one private copy of a public template, made if need be",
    response: templateSchema,
  }),
};
