import type { components, paths } from './schema.gen';

/** A body that the server sends or takes, by its name in the OpenAPI file. */
export type Wire<Name extends keyof components['schemas']> = components['schemas'][Name];

type Method = 'get' | 'post' | 'put' | 'delete';

/** Such as `post /friends/{userId}/nudge`. */
export type Route = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends undefined ? never : `${Verb} ${Path}`;
  }[Method];
}[keyof paths];

type Operation<Name extends Route> =
  Name extends `${infer Verb extends Method} ${infer Path extends keyof paths}`
    ? NonNullable<paths[Path][Verb]>
    : never;

type Json<Part> = Part extends { content: { 'application/json': infer Body } } ? Body : undefined;

export type Input<Name extends Route> = Pick<Operation<Name>['parameters'], 'path' | 'query'> &
  (Operation<Name> extends { requestBody: { content: { 'application/json': infer Body } } }
    ? { json: Body }
    : { bytes?: Uint8Array });

/** The input may be left out where none of it is required. */
export type InputArguments<Name extends Route> =
  object extends Input<Name> ? [input?: Input<Name>] : [input: Input<Name>];

type Responses<Name extends Route> = Operation<Name>['responses'];

export type Reply<Name extends Route> = Json<Responses<Name>[keyof Responses<Name> & number]>;
