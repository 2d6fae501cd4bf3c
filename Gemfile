source 'https://rubygems.org'

ruby '>= 3.1'

# Earlier releases cannot read the Xcode project's synchronized groups.
gem 'cocoapods', '>= 1.16.2'
gem 'xcodeproj', '>= 1.27.0'
gem 'activesupport', '>= 7.2'

# CocoaPods uses these gems, which Ruby 3.4 no longer loads by default.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
