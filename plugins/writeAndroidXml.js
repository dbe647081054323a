/* global require, module -- Expo loads a config plugin as CommonJS. */
const path = require('node:path');
const { AndroidConfig, XML } = require('expo/config-plugins');

/** Writes `xml`, in xml2js form, as the resource `@xml/{name}`. */
module.exports = async function writeAndroidXml(projectRoot, name, xml) {
  const directory =
    await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  await XML.writeXMLAsync({
    path: path.join(directory, 'xml', `${name}.xml`),
    xml,
  });
};
