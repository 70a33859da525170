/**
 * An answer with a part that can be known only once the handler's writes have committed, such as
 * whether its mail was accepted. `answer` stands if the server stops before `settle` has ended.
 */
export class Provisional<Answer> {
  readonly answer: Answer
  readonly settle: () => Promise<Answer>

  constructor(answer: Answer, settle: () => Promise<Answer>) {
    this.answer = answer
    this.settle = settle
  }
}
