#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the widget's model package, which imports nothing from
# Android. Requires ktlint, kotlinc and java on PATH. KOTLIN_TEST_CLASSPATH lists the jars of Gson,
# JUnit 4 and Hamcrest; its default is where Debian installs them.
set -euo pipefail

jar_directory=/usr/share/java
debian_classpath=$jar_directory/gson.jar:$jar_directory/junit4.jar:$jar_directory/hamcrest.jar
classpath=${KOTLIN_TEST_CLASSPATH:-$debian_classpath}
package=com.squeakyboards.app.widget.model
package_directory=java/${package//.//}

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT
cd "$(dirname "$0")/../android/app"

ktlint --relative 'src/**/*.kt'

kotlinc -Werror -include-runtime -classpath "$classpath" -d "$output_directory/tests.jar" \
  "src/main/$package_directory" "src/test/$package_directory"

test_classes=()
for test_file in "src/test/$package_directory"/*Test.kt; do
  test_classes+=("$package.$(basename "$test_file" .kt)")
done
java -classpath "$output_directory/tests.jar:$classpath" \
  org.junit.runner.JUnitCore "${test_classes[@]}"
