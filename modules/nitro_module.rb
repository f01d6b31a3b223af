require 'json'

# Sets what the podspecs of all modules share. Call it last: it appends to the source files and the
# build settings that the podspec has already set.
def configure_nitro_module(spec, module_directory)
  package = JSON.parse(File.read(File.join(module_directory, 'package.json')))

  spec.version = package['version']
  spec.summary = package['description']
  spec.platforms = { :ios => min_ios_version_supported }

  # CocoaPods requires these attributes. The pod is installed by path and never published.
  spec.authors = 'Pitchloom'
  spec.homepage = 'https://pitchloom.invalid'
  spec.license = { :type => 'Proprietary' }
  spec.source = { :git => 'https://pitchloom.invalid/pitchloom.git' }

  load File.join(module_directory, 'nitrogen/generated/ios', "#{spec.name}+autolinking.rb")
  add_nitrogen_files(spec)

  spec.dependency 'React-jsi'
  spec.dependency 'React-callinvoker'
  install_modules_dependencies(spec)
end
