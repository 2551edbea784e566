import openApi from '../../server/openapi.json';
import { LIMITS } from './limits';

const { JobInput, MessageSendFrame, MeUpdate, NoteInput, RatingInput, ReportInput } =
  openApi.components.schemas;

describe('LIMITS', () => {
  it.each([
    ['title', JobInput.properties.title],
    ['description', JobInput.properties.description],
    ['address', JobInput.properties.address],
    ['arrivalNotes', JobInput.properties.arrivalNotes.anyOf[0]],
    ['note', NoteInput.properties.note.anyOf[0]],
    ['message', MessageSendFrame.properties.body],
    ['ratingComment', RatingInput.properties.comment.anyOf[0]],
    ['displayName', MeUpdate.properties.displayName],
    ['phone', MeUpdate.properties.phone.anyOf[0]],
    ['bio', MeUpdate.properties.bio.anyOf[0]],
    ['reportDetails', ReportInput.properties.details.anyOf[0]],
    ['placeQuery', openApi.paths['/places'].get.parameters[0]?.schema],
  ] as const)('has the maxLength of the OpenAPI document for %s', (name, schema) => {
    expect(schema).toMatchObject({ maxLength: LIMITS[name].max });
  });

  it('has the minLength of the OpenAPI document for title', () => {
    expect(JobInput.properties.title.minLength).toBe(LIMITS.title.min);
  });

  it.each([
    ['durationHours', JobInput.properties.durationHours],
    ['payCents', JobInput.properties.payCents],
    ['workersNeeded', JobInput.properties.workersNeeded],
    ['yearsExperience', MeUpdate.properties.yearsExperience.anyOf[0]],
  ] as const)('has the range of the OpenAPI document for %s', (name, schema) => {
    expect(schema).toMatchObject({ minimum: LIMITS[name].min, maximum: LIMITS[name].max });
  });
});
