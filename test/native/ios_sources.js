import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';

registerDynamicLanguage({swift});

const OBJC_TYPES_BY_SWIFT_TYPE = {
  String: 'NSString *',
  '[String]': 'NSArray<NSString *> *',
};

/** Returns the line number of each syntax error. Type errors are not found. */
export function findSyntaxErrorLines(swiftSource) {
  return findErrorNodes(parse('swift', swiftSource).root()).map(
    node => node.range().start.line + 1,
  );
}

function findErrorNodes(node) {
  // The parser represents a missing token as an empty leaf.
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findErrorNodes);
}

/** Returns the selector and Objective-C parameter types of each @objc(…) func. */
export function listSwiftMethods(swiftSource) {
  const matches = swiftSource.matchAll(
    /@objc\(([\w:]+)\)\s+func \w+\(([^)]*)\)/g,
  );
  return [...matches].map(([, selector, parameters]) => ({
    selector,
    parameterTypes: parameters
      .split(',')
      .map(parameter => parameter.trim().split(' ').at(-1))
      .map(type => OBJC_TYPES_BY_SWIFT_TYPE[type] ?? type),
  }));
}

/** Returns the selector and parameter types of each RCT_EXTERN_METHOD. */
export function listExternMethods(objcSource) {
  const declarations = objcSource.split('RCT_EXTERN_METHOD').slice(1);
  return declarations.map(declaration => {
    const parameters = [...declaration.matchAll(/(\w+:)\(([^)]+)\)/g)];
    return {
      selector: parameters.map(([, label]) => label).join(''),
      parameterTypes: parameters.map(([, , type]) => type),
    };
  });
}
