import { Fragment, memo } from "react";
import { contractParagraphs } from "../../../rules/contract-text";
import AppText from "../AppText";

export default memo(function ContractText({ text }) {
  return contractParagraphs(text).map(({ heading, body }, index) => (
    <Fragment key={index}>
      {heading ? (
        <AppText variant="strong" level={3}>
          {heading}
        </AppText>
      ) : null}
      {body ? <AppText>{body}</AppText> : null}
    </Fragment>
  ));
});
