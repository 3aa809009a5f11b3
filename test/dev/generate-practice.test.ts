import { generatePractice } from '../../dev/seed/generate-practice';
import { TEN_YEAR_PRACTICE_SIZE } from '../../dev/seed/practice';

const today = '2027-01-11';

describe('generatePractice', () => {
  test('generates exactly the record counts of the ten-year size', () => {
    const { records } = generatePractice({ today, size: TEN_YEAR_PRACTICE_SIZE });

    const recordCounts = Object.entries(records).map(([entity, entityRecords]) => [entity, entityRecords.length]);

    expect(Object.fromEntries(recordCounts)).toEqual({
      client: 300,
      horse: 900,
      shoeConfig: 3600,
      appointment: 8000,
      visit: 20_000,
      photo: 30_000,
    });
  });

  test('gives records the same ids on any date', () => {
    const listIds = (date) =>
      Object.values(generatePractice({ today: date }).records).flatMap((records) => records.map(({ id }) => id));

    expect(listIds('2027-06-20')).toEqual(listIds(today));
  });

  test.each(['2027-01-11', '2027-01-15', '2027-01-17'])('dates every visit before %s', (date) => {
    const { records } = generatePractice({ today: date });

    expect(records.visit.filter((visit) => visit.date >= date)).toEqual([]);
  });
});
