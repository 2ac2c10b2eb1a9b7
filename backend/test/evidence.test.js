import assert from "node:assert/strict";
import { describe, it } from "node:test";
import library from "@daykeel/evidence" with { type: "json" };
import { z } from "zod";

const words = z.string().min(1);
const citation = z.strictObject({
  id: z.string().regex(/^[a-z\d-]+$/),
  title: words,
  authors: words,
  year: z.int(),
  journal: words,
  doi: z.string().regex(/^10\.\d+\/\S+$/),
  design: words,
  summary: words,
  tags: z.array(words).min(1),
});

describe("The evidence library", () => {
  it("gives each paper a full reference, a DOI, a summary and a tag", () => {
    assert.deepEqual(
      library.filter((paper) => !citation.safeParse(paper).success),
      [],
    );
  });

  for (const key of ["id", "doi"]) {
    it(`holds no ${key} twice`, () => {
      assert.equal(new Set(library.map((paper) => paper[key])).size, library.length);
    });
  }
});
