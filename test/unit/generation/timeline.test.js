import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {layOutSegments, playableSeconds, segmentIndexAt} from '../../../src/api/core/timeline.js';

const SEEDED = {seed: 20270105, numRuns: 300};
const ROUNDING_SEC = 1e-9;

const audioBytes = fc.integer({min: 7200, max: 1_000_000}).map(samples => samples * 2);

/** A finished script, with how far each chapter and line had come at some earlier moment. */
const scripts = fc.array(
  fc.record({
    lines: fc.array(fc.record({audioBytes, recorded: fc.nat(5).map(Boolean)}), {minLength: 1, maxLength: 8}),
    unwritten: fc.option(fc.nat(8), {freq: 2}),
  }),
  {minLength: 1, maxLength: 6},
);

function layOut(script, finished) {
  const chapters = script.map(({unwritten}, position) => ({
    position,
    complete: finished || unwritten === null,
  }));
  const lines = script.flatMap(({lines: all, unwritten}, chapter) =>
    all.slice(0, finished ? all.length : Math.max(0, all.length - unwritten)).map((each, line) => ({
      chapter,
      line,
      audioBytes: finished || each.recorded ? each.audioBytes : null,
    })),
  );
  return layOutSegments(chapters, lines);
}

const playableOf = segments => segments.filter(({startSec}) => startSec !== null);

test('the playable part runs from zero with no gap and no overlap', () => {
  const property = fc.property(scripts, fc.boolean(), (script, finished) => {
    const segments = layOut(script, finished);
    let end = 0;
    playableOf(segments).forEach(({index, startSec, durationSec}, place) => {
      assert.equal(index, place);
      assert.ok(Math.abs(startSec - end) < ROUNDING_SEC && durationSec > 0);
      end = startSec + durationSec;
    });
    assert.ok(Math.abs(playableSeconds(segments) - end) < ROUNDING_SEC);
    assert.ok(!finished || playableOf(segments).length === segments.length);
  });
  fc.assert(property, SEEDED);
});

test('a time once heard never moves', () => {
  const property = fc.property(scripts, script => {
    const heard = playableOf(layOut(script, false));
    assert.deepEqual(heard, layOut(script, true).slice(0, heard.length));
  });
  fc.assert(property, SEEDED);
});

test('each playable segment is the one at its start, in its middle and just before its end', () => {
  const property = fc.property(scripts, fc.boolean(), (script, finished) => {
    const segments = layOut(script, finished);
    for (const {index, startSec, durationSec} of playableOf(segments)) {
      for (const offset of [-0.01, 0, durationSec / 2, durationSec - 0.03]) {
        assert.equal(segmentIndexAt(segments, startSec + offset), index);
      }
    }
    assert.equal(segmentIndexAt(segments, 1e6), playableOf(segments).length - 1);
  });
  fc.assert(property, SEEDED);
});
