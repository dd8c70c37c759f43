<?xml version="1.0" encoding="UTF-8"?>
<!-- Compiles and tests each module's `core` package on the JVM. Gradle builds the modules for Android. -->
<project xmlns="http://maven.apache.org/POM/4.0.0">
  <modelVersion>4.0.0</modelVersion>

  <groupId>id.jeda</groupId>
  <artifactId>modules</artifactId>
  <version>0.1.0</version>
  <packaging>pom</packaging>

  <modules>
    <module>screen-guard</module>
    <module>speech-recognition</module>
  </modules>

  <properties>
    <project.build.sourceEncoding>UTF-8</project.build.sourceEncoding>
    <kotlin.version>2.1.20</kotlin.version>
    <kotlin.compiler.jvmTarget>17</kotlin.compiler.jvmTarget>
    <!-- Each module sets this to the directory of its `core` package, such as id/jeda/guard/core. -->
    <core.package.path>core</core.package.path>
  </properties>

  <dependencies>
    <dependency>
      <groupId>org.jetbrains.kotlin</groupId>
      <artifactId>kotlin-stdlib</artifactId>
      <version>${kotlin.version}</version>
    </dependency>
    <dependency>
      <groupId>junit</groupId>
      <artifactId>junit</artifactId>
      <version>4.13.2</version>
      <scope>test</scope>
    </dependency>
  </dependencies>

  <build>
    <sourceDirectory>android/src/main/java/${core.package.path}</sourceDirectory>
    <testSourceDirectory>android/src/test/java</testSourceDirectory>
    <plugins>
      <plugin>
        <artifactId>maven-enforcer-plugin</artifactId>
        <version>3.5.0</version>
        <executions>
          <execution>
            <goals>
              <goal>enforce</goal>
            </goals>
            <configuration>
              <rules>
                <bannedDependencies>
                  <message>A core package must not depend on Android.</message>
                  <excludes>
                    <exclude>com.google.android*</exclude>
                    <exclude>androidx*</exclude>
                    <exclude>org.robolectric*</exclude>
                  </excludes>
                </bannedDependencies>
              </rules>
            </configuration>
          </execution>
        </executions>
      </plugin>
      <plugin>
        <groupId>org.jetbrains.kotlin</groupId>
        <artifactId>kotlin-maven-plugin</artifactId>
        <version>${kotlin.version}</version>
        <executions>
          <execution>
            <id>compile</id>
            <goals>
              <goal>compile</goal>
            </goals>
          </execution>
          <execution>
            <id>test-compile</id>
            <goals>
              <goal>test-compile</goal>
            </goals>
          </execution>
        </executions>
      </plugin>
      <plugin>
        <artifactId>maven-surefire-plugin</artifactId>
        <version>3.5.2</version>
        <configuration>
          <!-- Gradle runs tests in this directory too, so relative paths work in both. -->
          <workingDirectory>${project.basedir}/android</workingDirectory>
        </configuration>
      </plugin>
      <plugin>
        <groupId>com.github.gantsign.maven</groupId>
        <artifactId>ktlint-maven-plugin</artifactId>
        <version>3.5.0</version>
        <configuration>
          <sourceRoots>
            <sourceRoot>${project.basedir}/android/src/main/java</sourceRoot>
          </sourceRoots>
        </configuration>
        <executions>
          <execution>
            <goals>
              <goal>check</goal>
            </goals>
          </execution>
        </executions>
      </plugin>
    </plugins>
  </build>
</project>
