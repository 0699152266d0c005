import { createFridayTimes, createTestContent } from '../../../../test/helpers/testContent';
import { createEventRecord } from '../../../../test/helpers/testFeed';
import { createTimelineLayout, findVisibleItems } from './timelineLayout';

function layOutFriday(eventOptions) {
  const events = eventOptions.map((options, index) =>
    createEventRecord({ id: `e${index}`, ...options }),
  );
  const { days, stages } = createTestContent({ events });
  const day = days[1];
  return createTimelineLayout({
    events: day.events,
    day,
    stages,
    timeZone: 'Europe/Warsaw',
    trackHeight: 60,
  });
}

const getBlockTops = layout => layout.lanes[0].blocks.map(block => block.top);

test('an hour is 120 pixels, from the hour of the first start', () => {
  const [block] = layOutFriday([createFridayTimes('20:30', '22:00')]).lanes[0].blocks;

  expect(block).toMatchObject({ left: 92, width: 176 });
});

test('back-to-back events share a track', () => {
  const layout = layOutFriday([
    createFridayTimes('20:00', '21:00'),
    createFridayTimes('21:00', '22:00'),
  ]);

  expect(getBlockTops(layout)).toEqual([32, 32]);
});

test('overlapping events on one stage get separate tracks', () => {
  const layout = layOutFriday([
    createFridayTimes('20:00', '21:00'),
    createFridayTimes('20:30', '22:00'),
  ]);

  expect(getBlockTops(layout)).toEqual([32, 92]);
});

test('a five-minute event is wide enough to tap', () => {
  const [block] = layOutFriday([createFridayTimes('20:00', '20:05')]).lanes[0].blocks;

  expect(block.width).toBeCloseTo(48);
});

test('a stage without events has no lane', () => {
  const { lanes } = layOutFriday([{ stageId: 'tent' }]);

  expect(lanes.map(lane => lane.stage.name)).toEqual(['Boiler Tent']);
});

test('an event of several days is cut to the day', () => {
  const { hourTimes } = layOutFriday([{ start: '2027-05-20 12:00', end: '2027-05-23 12:00' }]);

  expect(hourTimes).toHaveLength(25);
});

test('only blocks that intersect the area are visible', () => {
  const layout = layOutFriday([
    createFridayTimes('12:00', '13:00'),
    createFridayTimes('20:00', '21:00'),
    { stageId: 'tent', ...createFridayTimes('12:00', '13:00') },
  ]);

  const { blocks } = findVisibleItems(layout, { left: 0, top: 0, right: 400, bottom: 90 });

  expect(blocks.map(block => block.event.id)).toEqual(['e0']);
});
