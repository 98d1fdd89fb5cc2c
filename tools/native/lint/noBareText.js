/** @import {Rule} from 'eslint' */
import ts from 'typescript';

/** Components that draw their children as text. */
const TEXT_HOST = /(^|\.)\w*Text$/;

/**
 * Whether React would make a text node of some value of this type. It skips the empty string, but draws 0.
 * @param {ts.TypeChecker} checker
 * @param {ts.Type} type
 * @returns {boolean}
 */
function canBeText(checker, type) {
  if (type.isUnion()) {
    return type.types.some(member => canBeText(checker, member));
  }
  if (checker.isArrayType(type)) {
    return checker
      .getTypeArguments(/** @type {ts.TypeReference} */ (type))
      .some(item => canBeText(checker, item));
  }
  if (type.isStringLiteral()) {
    return type.value !== '';
  }
  return [checker.getStringType(), checker.getNumberType()].includes(checker.getBaseTypeOfLiteralType(type));
}

/**
 * `ReactNode` allows text as well as elements. Such a value is checked where it is made, not where it is passed on.
 * @param {ts.Type} type
 */
const isReactNode = type =>
  type.isUnion() && type.types.some(member => member.symbol?.name === 'ReactPortal');

/**
 * @param {ts.TypeChecker} checker
 * @param {ts.JsxChild} child
 */
function isText(checker, child) {
  if (ts.isJsxText(child)) {
    return !child.containsOnlyTriviaWhiteSpaces;
  }
  const type = ts.isJsxExpression(child) && child.expression && checker.getTypeAtLocation(child.expression);
  return Boolean(type && canBeText(checker, type) && !isReactNode(type));
}

/**
 * Whether the element is a text component, or one that asks for its children as text.
 * @param {ts.TypeChecker} checker
 * @param {ts.JsxElement} element
 */
function takesText(checker, {openingElement}) {
  const children = checker.getContextualType(openingElement.attributes)?.getProperty('children');
  const type = children && checker.getTypeOfSymbol(children);
  return (
    TEXT_HOST.test(openingElement.tagName.getText()) ||
    Boolean(type && canBeText(checker, type) && !isReactNode(type))
  );
}

/**
 * A browser draws text anywhere, but a tablet draws it only inside `Text`. Types find the cases that syntax
 * cannot, such as `{t.title}` and `{count && <Badge />}`.
 * @type {Rule.RuleModule}
 */
export const noBareText = {
  meta: {type: 'problem', messages: {bare: 'On a tablet, text and numbers must be inside <Text>.'}},
  create(context) {
    const {program, esTreeNodeToTSNodeMap, tsNodeToESTreeNodeMap} = context.sourceCode.parserServices;
    const checker = /** @type {ts.Program} */ (program).getTypeChecker();

    /** @param {Rule.Node} node */
    function checkChildren(node) {
      /** @type {ts.JsxElement | ts.JsxFragment | ts.JsxSelfClosingElement} */
      const parent = esTreeNodeToTSNodeMap.get(node);
      const host = ts.findAncestor(parent, ts.isJsxElement);
      if (ts.isJsxSelfClosingElement(parent) || (host && takesText(checker, host))) {
        return;
      }
      for (const child of parent.children.filter(candidate => isText(checker, candidate))) {
        context.report({node: tsNodeToESTreeNodeMap.get(child), messageId: 'bare'});
      }
    }

    return {JSXElement: checkChildren, JSXFragment: checkChildren};
  },
};
